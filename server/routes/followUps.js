import { Router } from "express";

export const createFollowUpsRouter = () => Router();
